import { render, screen } from '@testing-library/react-native';
import { TemplateText } from '../../../src/components/templates/TemplateText';
import { themes } from '../../../src/theme/themes';

test('a placeholder shows as its name, and other braces stay text', () => {
  render(<TemplateText text="Hi {{name|there}}, use {code}" />);

  expect(screen.getByText('Hi name , use {code}')).toBeOnTheScreen();
});

test('an automatic placeholder shows the label of its chip', () => {
  render(<TemplateText text="{{me.name}}" />);

  expect(screen.getByText('My name')).toBeOnTheScreen();
});

test('a highlight after a placeholder marks the matched characters', () => {
  render(
    <TemplateText
      text="{{name}}, your refund"
      highlights={[{ start: 15, end: 19 }]}
    />,
  );

  expect(screen.getByText('refu')).toHaveStyle({
    color: themes.dark.colors.primary,
  });
});

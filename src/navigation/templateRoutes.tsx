import { useCallback, type ReactNode } from 'react';
import { TemplateEditor } from '../components/editor/TemplateEditor';
import type { Template } from '../domain/records';
import { GeneratorScreen } from '../screens/GeneratorScreen';
import { HomeScreen } from '../screens/HomeScreen';
import { TemplateScreen } from '../screens/TemplateScreen';
import { DiscardGuard } from './DiscardGuard';
import type { RouteProps } from './routes';

export function HomeRoute({
  navigation,
  route,
}: RouteProps<'Home'>): ReactNode {
  const openTemplate = useCallback(
    ({ id }: Template) => navigation.navigate('Template', { templateId: id }),
    [navigation],
  );
  return (
    <HomeScreen
      tab={route.params?.tab ?? 'personal'}
      onChangeTab={tab => navigation.setParams({ tab })}
      onOpenTemplate={openTemplate}
      onCreateTemplate={scope => navigation.navigate('NewTemplate', { scope })}
      onGenerateTemplate={scope => navigation.navigate('Generator', { scope })}
      onOpenSettings={() => navigation.navigate('Settings')}
    />
  );
}

export function TemplateRoute({
  navigation,
  route,
}: RouteProps<'Template'>): ReactNode {
  const { templateId } = route.params;
  return (
    <DiscardGuard>
      {({ onUnsavedChange, navigateWithoutPrompt }) => (
        <TemplateScreen
          key={templateId}
          templateId={templateId}
          onUnsavedChange={onUnsavedChange}
          onSaved={() => navigateWithoutPrompt(navigation.goBack)}
          onDeleted={() => navigateWithoutPrompt(navigation.goBack)}
          onCopied={copyId => {
            navigation.popTo('Home', { tab: 'personal' });
            navigation.push('Template', { templateId: copyId });
          }}
          onCancel={navigation.goBack}
        />
      )}
    </DiscardGuard>
  );
}

export function NewTemplateRoute({
  navigation,
  route,
}: RouteProps<'NewTemplate'>): ReactNode {
  return (
    <DiscardGuard>
      {({ onUnsavedChange, navigateWithoutPrompt }) => (
        <TemplateEditor
          initialFields={route.params}
          onUnsavedChange={onUnsavedChange}
          onSaved={({ scope }) =>
            navigateWithoutPrompt(() =>
              navigation.popTo('Home', { tab: scope }),
            )
          }
          onCancel={navigation.goBack}
        />
      )}
    </DiscardGuard>
  );
}

export function GeneratorRoute({
  navigation,
  route,
}: RouteProps<'Generator'>): ReactNode {
  return (
    <DiscardGuard isDisabledWhenBlurred>
      {({ onUnsavedChange }) => (
        <GeneratorScreen
          onUnsavedChange={onUnsavedChange}
          onEditDraft={fields =>
            navigation.navigate('NewTemplate', { ...route.params, ...fields })
          }
          onBack={navigation.goBack}
        />
      )}
    </DiscardGuard>
  );
}

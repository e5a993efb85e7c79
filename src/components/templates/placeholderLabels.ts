const AUTOMATIC_LABELS = new Map([
  ['me.name', 'My name'],
  ['me.email', 'My email'],
  ['company.name', 'Company'],
  ['today', 'Today'],
]);

export function getPlaceholderLabel(name: string): string {
  return AUTOMATIC_LABELS.get(name) ?? name;
}

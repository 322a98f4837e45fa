/** The screens of each kind of log, by `LogKind.name`. */
export const LOG_ROUTES = {
  completion: { item: '/exercise', itemEditor: '/exercise/edit', entry: '/exercise/completion' },
  dose: { item: '/medicine', itemEditor: '/medicine/edit', entry: '/medicine/dose' },
} as const;

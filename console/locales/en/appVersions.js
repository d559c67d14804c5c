export const appVersions = {
  title: 'Versions in use in the last 7 days',
  none: 'No captain has opened the app in that time.',
  captains_one: '{{version}}: 1 captain',
  captains_other: '{{version}}: {{count}} captains',
  blocked_one: 'This minimum stops 1 captain until they update.',
  blocked_other: 'This minimum stops {{count}} captains until they update.',
  noneBlocked: 'This minimum stops none of them.',
};

export const terms = {
  title: 'Terms',
  subtitle: 'What captains agree to. A published version never changes.',
  version: 'Version {{version}}',
  current: 'Current',
  text: 'Text',
  publish: {
    open: 'Write a new version',
    hint: 'Each line is a paragraph; start one with # to make it a heading. Every captain is asked to agree when next offline.',
    action: 'Publish to all captains',
    done: 'Published',
  },
};

/** Each contrast grade's shape, which tells it apart without reading, and what it allows. */
export const GRADE_MARKS = {
  AAA: { icon: 'checkmark-done-circle', allows: 'Any text, at the strictest level.' },
  AA: { icon: 'checkmark-circle', allows: 'Text of any size.' },
  'AA-large': {
    icon: 'warning-outline',
    allows: 'Only icons and large text: from 24\u00A0px, or 19\u00A0px bold.',
  },
  fail: { icon: 'close', allows: 'No text or icons, only decoration.' },
};

import { LINEAR } from './space';

export const LEAST_RATIOS = { AAA: 7, AA: 4.5, 'AA-large': 3 };

const { AAA, AA, 'AA-large': AA_LARGE } = LEAST_RATIOS;

const gradeOf = (ratio) =>
  ratio >= AAA ? 'AAA' : ratio >= AA ? 'AA' : ratio >= AA_LARGE ? 'AA-large' : 'fail';

/** Two decimals, but never rounded up into a grade that the ratio has not earned. */
function shownRatio(ratio, grade) {
  const hundredths = Math.round(ratio * 100);
  return (gradeOf(hundredths / 100) === grade ? hundredths : hundredths - 1) / 100;
}

/** The WCAG 2.1 readout, and the ink (`white` or `black`) that reads best on the color. */
export function contrastOf({ r, g, b }) {
  const luminance = 0.2126 * LINEAR[r] + 0.7152 * LINEAR[g] + 0.0722 * LINEAR[b];
  const white = 1.05 / (luminance + 0.05);
  const black = (luminance + 0.05) / 0.05;
  const gradeWhite = gradeOf(white);
  const gradeBlack = gradeOf(black);
  return {
    vsWhite: shownRatio(white, gradeWhite),
    vsBlack: shownRatio(black, gradeBlack),
    gradeWhite,
    gradeBlack,
    ink: white > black ? 'white' : 'black',
  };
}

export const ratioText = (ratio) => ratio.toFixed(2);

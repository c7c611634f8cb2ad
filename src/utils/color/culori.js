// The two functions of `culori/fn` that the app uses. They are taken by path because Metro does
// not drop unused exports, and the whole index would add some 200 modules to every start.
export { default as convertRgbToLab65 } from '../../../node_modules/culori/src/lab65/convertRgbToLab65.js';
export { default as convertRgbToLrgb } from '../../../node_modules/culori/src/lrgb/convertRgbToLrgb.js';

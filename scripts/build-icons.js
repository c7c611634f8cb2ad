// Draws the app icon and the splash mark: a die whose five pips are colors.
import { writeFileSync } from 'node:fs';
import startCanvasKit from 'canvaskit-wasm/bin/full/canvaskit';
import { THEME } from '../src/constants/tokens';

const SIZE = 1024;
const PIPS = [
  [-1, -1, THEME.accent],
  [1, -1, '#F5B301'],
  [0, 0, '#3A7BD5'],
  [-1, 1, '#1FB57A'],
  [1, 1, '#A04CE0'],
];

function drawDie(kit, side, backdrop) {
  const surface = kit.MakeSurface(SIZE, SIZE);
  const canvas = surface.getCanvas();
  const paint = new kit.Paint();
  paint.setAntiAlias(true);
  canvas.clear(backdrop ? kit.parseColorString(backdrop) : kit.TRANSPARENT);
  canvas.translate(SIZE / 2, SIZE / 2);
  canvas.rotate(-12, 0, 0);
  paint.setColor(kit.WHITE);
  const face = kit.XYWHRect(-side / 2, -side / 2, side, side);
  canvas.drawRRect(kit.RRectXY(face, side * 0.22, side * 0.22), paint);
  for (const [x, y, hex] of PIPS) {
    paint.setColor(kit.parseColorString(hex));
    canvas.drawCircle(x * side * 0.24, y * side * 0.24, side * 0.125, paint);
  }
  return surface.makeImageSnapshot().encodeToBytes();
}

startCanvasKit().then((kit) => {
  writeFileSync('assets/icon.png', drawDie(kit, 640, THEME.text));
  // Android crops an adaptive icon to its middle, so this die is smaller.
  writeFileSync('assets/mark.png', drawDie(kit, 460));
});

import fc from 'fast-check';
import { followFingers, MOST_ZOOM, UNZOOMED } from '@/utils/zoom';

const SIZE = { x: 300, y: 500 };
const at = (x, y) => ({ x, y });

test('two fingers pinch, and one then drags', () => {
  const pinched = followFingers(UNZOOMED, [at(100, 0), at(200, 0)], [at(0, 0), at(300, 0)], SIZE);
  expect(pinched).toEqual({ scale: 3, x: 0, y: 0 });
  expect(followFingers(pinched, [at(0, 0), at(300, 0)], [at(300, 0)], SIZE)).toEqual(pinched);
  expect(followFingers(pinched, [at(0, 0)], [at(40, -900)], SIZE)).toEqual({
    scale: 3,
    x: 40,
    y: -500,
  });
});

test('whatever the fingers do, the picture covers its frame', () => {
  const fingers = fc.array(fc.record({ x: fc.nat(400), y: fc.nat(800) }), { maxLength: 3 });
  fc.assert(
    fc.property(fc.array(fingers), (moves) => {
      const { scale, x, y } = moves.reduce(
        (zoom, now, index) => followFingers(zoom, moves[index - 1] ?? [], now, SIZE),
        UNZOOMED
      );
      expect(scale >= 1 && scale <= MOST_ZOOM).toBe(true);
      expect(Math.abs(x)).toBeLessThanOrEqual((SIZE.x * (scale - 1)) / 2);
      expect(Math.abs(y)).toBeLessThanOrEqual((SIZE.y * (scale - 1)) / 2);
    })
  );
});

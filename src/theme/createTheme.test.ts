import { colord } from 'colord';
import fc from 'fast-check';

import { blendColors } from './colors';
import { createTheme, type Theme, type Tone } from './createTheme';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_OUTLINE_CONTRAST = 1.5;
const TINT_OPACITY = 0.11;
const TONES: Tone[] = ['brand', 'success', 'warning', 'danger', 'accent', 'muted'];
const DIFFICULT_COLORS = ['#FFD600', '#777777', '#1A5E9A', '#FFFFFF', '#000000'];

const hexColor = fc
  .integer({ min: 0, max: 0xffffff })
  .map(value => `#${value.toString(16).padStart(6, '0')}`);

function getLowestContrast(foreground: string, backgrounds: string[]): number {
  return Math.min(...backgrounds.map(background => colord(foreground).contrast(background)));
}

describe.each(['light', 'dark'] as const)('the %s theme of any two brand colors', colorScheme => {
  function checkEveryTheme(assertTheme: (theme: Theme, primaryColor: string) => void): void {
    const examples = DIFFICULT_COLORS.flatMap(first =>
      DIFFICULT_COLORS.map<[string, string]>(second => [first, second]),
    );
    fc.assert(
      fc.property(hexColor, hexColor, (primaryColor, secondaryColor) =>
        assertTheme(createTheme({ primaryColor, secondaryColor }, colorScheme), primaryColor),
      ),
      { examples, numRuns: 200 },
    );
  }

  test('fills with the exact primary color', () => {
    checkEveryTheme(({ colors }, primaryColor) => expect(colors.primary).toBe(primaryColor));
  });

  test('has readable text along the gradient', () => {
    checkEveryTheme(({ colors, gradient }) => {
      const stops = [0, 0.25, 0.5, 0.75, 1].map(ratio => blendColors(...gradient, ratio));
      expect(getLowestContrast(colors.onPrimary, stops)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    });
  });

  test('has readable links and badges on cards and on the background', () => {
    checkEveryTheme(({ colors }) => {
      const surfaces = [colors.surface, colors.background];
      const unreadableTones = TONES.filter(tone => {
        const tints = surfaces.map(surface => blendColors(surface, colors[tone], TINT_OPACITY));
        return getLowestContrast(colors[tone], [...surfaces, ...tints]) < MIN_TEXT_CONTRAST;
      });
      expect(unreadableTones).toEqual([]);
    });
  });

  test('keeps a primary button visible on a card', () => {
    checkEveryTheme(({ colors }) =>
      expect(getLowestContrast(colors.primaryOutline, [colors.surface])).toBeGreaterThanOrEqual(
        MIN_OUTLINE_CONTRAST,
      ),
    );
  });
});

import {darkTheme, lightTheme} from './tokens';

const TONES = ['primary', 'success', 'warning', 'danger', 'indigo', 'teal', 'rose', 'neutral'];
const SURFACES = ['background', 'surface', 'surfaceMuted'];
const FILLS = ['primaryFill', 'dangerFill', 'gradientStart', 'gradientEnd'];
const COLOR_PAIRS = [
  ...['heading', 'text', 'textMuted', ...TONES].flatMap(color => SURFACES.map(surface => [color, surface])),
  ...TONES.map(tone => [tone, `${tone}Tint`]),
  ...FILLS.map(fill => ['onFill', fill]),
  // Chips and segmented controls.
  ['surface', 'heading'],
  ['text', 'border'],
  ['heading', 'fieldBorder'],
];

/** Return the relative luminance of "#RRGGBB", as WCAG 2 defines it. */
function calculateLuminance(color) {
  const [red, green, blue] = color
    .match(/\w\w/g)
    .map(digits => parseInt(digits, 16) / 255)
    .map(channel => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...colors) {
  const luminances = colors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('the %s theme', (_name, {colors}) => {
  test.each(COLOR_PAIRS)('has a contrast of at least 4.5 for %s on %s', (foreground, background) => {
    expect(calculateContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });
});

export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32};

export const radii = {field: 12, button: 14, card: 16, sheet: 20, pill: 999};

export const sizes = {touchTarget: 44, field: 48, button: 52, sidebar: 240, form: 640};

export const breakpoints = {largeText: 290, compact: 350, tablet: 768, desktop: 1024, wide: 1280};

export const motionDurationMs = 220;

export const fonts = {regular: 'Inter-Regular', semibold: 'Inter-SemiBold', bold: 'Inter-Bold'};

export const typography = {
  display: {fontFamily: fonts.bold, fontSize: 36, lineHeight: 42, letterSpacing: -0.8},
  title: {fontFamily: fonts.bold, fontSize: 26, lineHeight: 32, letterSpacing: -0.5},
  heading: {fontFamily: fonts.semibold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2},
  strong: {fontFamily: fonts.semibold, fontSize: 15, lineHeight: 21, letterSpacing: -0.1},
  body: {fontFamily: fonts.regular, fontSize: 15, lineHeight: 21},
  label: {fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18},
  caption: {fontFamily: fonts.regular, fontSize: 13, lineHeight: 18},
  badge: {fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16},
  axis: {fontFamily: fonts.regular, fontSize: 12, lineHeight: 16},
};

// Text that is already large grows less, as in the system's own type ramp.
export const maxFontScales = {display: 1.3, title: 1.5, heading: 1.8};

const sharedColors = {
  primaryFill: '#0066DD',
  dangerFill: '#C8281E',
  onFill: '#FFFFFF',
  onFillFaint: '#FFFFFF3D',
  onFillShade: '#00000033',
  liveIndicator: '#6BF2B0',
  chartBar: '#007AFF',
  chartAmber: '#FFBE3D',
  chartOrange: '#FF8A3D',
  chartRed: '#F0453A',
  gradientStart: '#006FEE',
  gradientEnd: '#3346D3',
  cameraBackground: '#000000',
};

export const lightTheme = {
  isDark: false,
  colors: {
    ...sharedColors,
    background: '#F7F8FE',
    surface: '#FFFFFF',
    surfaceMuted: '#F0F2F8',
    border: '#E6E9F2',
    fieldBorder: '#CDD3E3',
    scrim: '#0E132080',
    heading: '#1B2233',
    text: '#363D4E',
    textMuted: '#636B7E',
    chartComparison: '#CFE1FB',
    primary: '#0066DD',
    primaryTint: '#E6F0FF',
    success: '#0A7A48',
    successTint: '#E1F6EB',
    warning: '#9A5700',
    warningTint: '#FFF1DB',
    danger: '#C8281E',
    dangerTint: '#FEE9E7',
    indigo: '#4355DB',
    indigoTint: '#EBEDFF',
    teal: '#0B766B',
    tealTint: '#DDF5F1',
    rose: '#BE2456',
    roseTint: '#FDE8EF',
    neutral: '#636B7E',
    neutralTint: '#F0F2F8',
  },
  shadows: {card: '0 1px 3px #1B22330D', raised: '0 8px 24px #1B223329', primary: '0 8px 20px #0066DD38'},
};

export const darkTheme = {
  isDark: true,
  colors: {
    ...sharedColors,
    background: '#0E1320',
    surface: '#181F30',
    surfaceMuted: '#222A3E',
    border: '#2A3349',
    fieldBorder: '#3A4563',
    scrim: '#000000A6',
    heading: '#F4F6FC',
    text: '#D5DAE8',
    textMuted: '#9AA4BC',
    chartComparison: '#2B4269',
    primary: '#6FB0FF',
    primaryTint: '#15294A',
    success: '#55D69A',
    successTint: '#12312A',
    warning: '#FFBE5C',
    warningTint: '#372B17',
    danger: '#FF8A80',
    dangerTint: '#3C1E22',
    indigo: '#A3AEFF',
    indigoTint: '#23284F',
    teal: '#5AD6C7',
    tealTint: '#113235',
    rose: '#FF8FB2',
    roseTint: '#3A1C2D',
    neutral: '#9AA4BC',
    neutralTint: '#222A3E',
  },
  shadows: {card: '0 1px 3px #00000033', raised: '0 8px 24px #00000080', primary: '0 8px 20px #0066DD2E'},
};

import type { TextStyle } from "react-native";

export const LIGHT = {
  page: "#FFFFFF",
  card: "#FFFFFF",
  raised: "#FFFFFF",
  row: "#F3F1EB",
  divider: "#E4E4E4",
  hairline: "#F0F0F0",
  tint: "#D1ECDB",
  warm: "#FBE8DB",
  info: "#DFF5F8",
  text: "#1D1D1D",
  textSoft: "#535353",
  accent: "#067023",
  onWarm: "#7A3E1D",
  onInfo: "#14545F",
  outline: "#7C7C7C",
  action: "#077D27",
  onAction: "#FFFFFF",
  destructive: "#D13D3D",
  /** Green text on the toast, whose colours are inverted. */
  inverseAccent: "#D1ECDB",
  meal: "#F2A897",
  health: "#5FB3C0",
  gold: "#FFD166",
  onGold: "#1D1D1D",
  scrim: "rgba(0, 0, 0, 0.38)",
  clear: "transparent",
};

export type Palette = typeof LIGHT;
export type ColorRole = keyof Palette;

export const DARK: Palette = {
  ...LIGHT,
  page: "#1D1D1D",
  card: "#262626",
  raised: "#393939",
  row: "#33322F",
  divider: "#4A4A4A",
  hairline: "#2E2E2E",
  tint: "#1F3A29",
  warm: "#43302A",
  info: "#1E373C",
  text: "#FFFFFF",
  textSoft: "#CFCFCF",
  accent: "#87B396",
  onWarm: "#F2A897",
  onInfo: "#A9DDE5",
  outline: "#9A9A9A",
  inverseAccent: "#067023",
};

/** A sheet is lighter than the dark page, so rows on it go darker to stand out. */
export const DARK_SHEET: Palette = { ...DARK, page: DARK.raised, row: DARK.card };

/** A ground and the ink that reads on it. */
export const TONES = {
  tint: { ground: "tint", ink: "accent" },
  info: { ground: "info", ink: "onInfo" },
  warm: { ground: "warm", ink: "onWarm" },
  neutral: { ground: "divider", ink: "text" },
} satisfies Record<string, { ground: ColorRole; ink: ColorRole }>;
export type Tone = keyof typeof TONES;

export const FONTS = { regular: "Poppins_400Regular", semibold: "Poppins_600SemiBold" };

const face = (fontSize: number, lineHeight: number, fontFamily: string): TextStyle => ({
  fontSize,
  lineHeight,
  fontFamily,
});

export const TYPE = {
  display: face(72, 84, FONTS.semibold),
  hero: face(28, 36, FONTS.semibold),
  title: face(24, 32, FONTS.semibold),
  button: face(18, 24, FONTS.semibold),
  cardTitle: face(17, 24, FONTS.semibold),
  body: face(16, 24, FONTS.regular),
  rowTitle: face(15, 22, FONTS.semibold),
  cardBody: face(14, 20, FONTS.regular),
  strong: face(13, 20, FONTS.semibold),
  secondary: face(13, 18, FONTS.regular),
  label: face(12, 18, FONTS.semibold),
  caption: face(12, 18, FONTS.regular),
  chip: face(11, 22, FONTS.semibold),
};
export type TypeVariant = keyof typeof TYPE;

export const RADIUS = { tabBar: 35, card: 30, row: 22, button: 20, tile: 18, input: 16, check: 10 };
export const SPACE = { margin: 20, cards: 12, rows: 8 };
/** The least that a thumb needs. */
export const TARGET = 44;
export const TAB_BAR_HEIGHT = 70;
export const SHADOW = "0 10px 10px rgba(0, 0, 0, 0.08)";
/** On a wide screen, the app keeps to a column. */
export const COLUMN = { width: "100%", maxWidth: 560, alignSelf: "center" } as const;

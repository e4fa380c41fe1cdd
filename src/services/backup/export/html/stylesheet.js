import { FONT_WEIGHTS, renderColorVariables, renderFontFace } from '@minnebo/domain/css.js';
import { CORNER_RADII, getTint, PALETTES } from '../../../../utils/theme.js';

const FONT_FACES = Object.keys(FONT_WEIGHTS).map((variant) =>
  renderFontFace(variant, getFontFileName(variant)),
);

export function getFontFileName(variant) {
  return `work-sans-${FONT_WEIGHTS[variant]}.ttf`;
}

function renderPalette(palette) {
  return renderColorVariables({ ...palette, tint: getTint(palette.accent) });
}

export const STYLESHEET = `/* Work Sans: Copyright The Work Sans Project Authors, SIL Open Font License 1.1. */
${FONT_FACES.join('\n')}
${renderPalette(PALETTES.light)}
@media screen and (prefers-color-scheme: dark) { ${renderPalette(PALETTES.dark)} }

* { box-sizing: border-box; margin: 0; min-width: 0; }
html { color-scheme: light dark; scroll-padding-top: 60px; }
body {
  max-width: 1040px; margin: auto; padding: 16px; overflow-wrap: anywhere;
  font: 17px/1.55 'Work Sans', system-ui, sans-serif;
  color: var(--text); background: var(--background);
}
a { color: inherit; text-decoration: none; }
a:hover { opacity: 0.88; }
a:focus-visible { outline: 3px solid var(--accent); outline-offset: -3px; }
img, svg, video, audio { display: block; width: 100%; }
img { object-fit: cover; object-position: 50% 30%; background: var(--surfaceMuted); }
h1 { font-size: clamp(36px, 7vw, 68px); line-height: 1.08; letter-spacing: -0.03em; }
h2 { font-size: 28px; line-height: 1.2; letter-spacing: -0.02em; }
h3 { font-size: 21px; line-height: 1.3; font-weight: 600; }
footer { padding: 48px 0 24px; text-align: center; }
footer, .muted { font-size: 14px; color: var(--textMuted); }

.hero {
  --inset: clamp(24px, 5vw, 48px);
  display: grid; gap: 8px; padding: var(--inset); border-radius: ${CORNER_RADII.sheet}px;
  color: var(--onStrong); print-color-adjust: exact;
  background:
    radial-gradient(circle at 100% 0, var(--onStrongFaint) 18%, transparent 18.1%),
    linear-gradient(135deg, var(--gradientStart), var(--gradientEnd));
}
.cover { justify-items: center; padding-block: clamp(40px, 7vw, 72px); text-align: center; }
.avatar {
  width: clamp(112px, 16vw, 160px); aspect-ratio: 1; margin-bottom: 20px; border-radius: 50%;
  box-shadow: 0 0 0 8px var(--onStrongFaint);
}
.overline {
  font-size: 13px; font-weight: 600; letter-spacing: 0.1em; text-transform: uppercase;
  color: var(--highlight);
}
a.overline { justify-self: start; margin-block: -12px; padding-block: 12px; }

.chips { display: flex; gap: 8px; overflow-x: auto; scrollbar-width: thin; }
.chips a, .pager a {
  flex: none; padding: 11px 18px; border-radius: ${CORNER_RADII.pill}px;
  font-size: 14px; font-weight: 600; background: var(--surface);
}
.hero .chips { margin: 16px calc(-1 * var(--inset)) 0; padding-inline: var(--inset); }
.hero .chips a { background: var(--onStrongFaint); }
.hero .chips [aria-current='true'] {
  color: var(--gradientStart); background: var(--onStrong);
  scroll-initial-target: nearest; scroll-margin-inline: 56px;
}
.sticky {
  position: sticky; top: 0; z-index: 1; margin: 4px -16px 0; padding: 12px 16px;
  background: var(--background);
}
.pager { display: flex; margin-top: 32px; }
.pager a { color: var(--onStrong); background: var(--surfaceStrong); }
.pager [rel='next'] { margin-left: auto; }

.journal + .journal { margin-top: 56px; }
.tiles {
  display: grid; gap: 12px; margin-top: 12px;
  grid-template-columns: repeat(auto-fit, minmax(clamp(136px, 24vw, 230px), 1fr));
}
.tile img, .tile svg { aspect-ratio: 1; max-height: 360px; }
.tile svg {
  fill: var(--surface); stroke: var(--accent); stroke-width: 1.5; stroke-linejoin: round;
  background: var(--tint);
}
.tile .content { gap: 0; padding: 14px 18px; }
.tile strong { font-size: clamp(18px, 3vw, 24px); letter-spacing: -0.02em; }

.period { display: grid; gap: 12px 32px; padding-top: 28px; }
.period > header { padding-inline: 8px; }
.cards { display: grid; gap: 16px; }
.card {
  overflow: hidden; break-inside: avoid; border: 1px solid var(--divider);
  border-radius: ${CORNER_RADII.card}px; background: var(--surface);
}
.content { display: grid; gap: 8px; padding: clamp(18px, 3vw, 28px); }
.body, blockquote { white-space: pre-wrap; }
blockquote { font-size: clamp(24px, 3.4vw, 32px); font-weight: 600; line-height: 1.25; }
.card.quote { border-color: transparent; background: var(--tint); }
.quote .muted { color: var(--text); }
.quote h3 { font-size: 17px; font-weight: 400; }
.badges { display: flex; flex-wrap: wrap; gap: 8px; font-size: 13px; font-weight: 600; }
.badges span { padding: 3px 12px; border-radius: ${CORNER_RADII.pill}px; background: var(--tint); }
.reactions { font-size: 14px; font-weight: 600; color: var(--accent); }
.comment { padding-top: 8px; border-top: 1px solid var(--divider); font-size: 16px; }
.missing { font-size: 14px; color: var(--warning); }

.gallery { display: grid; grid-template-columns: 1fr 1fr; gap: 3px; }
.gallery a:not(:only-child) img { height: auto; aspect-ratio: 4 / 3; }
.gallery video, .gallery a:first-of-type:nth-last-of-type(odd) { grid-column: span 2; }
.gallery video, .gallery a:only-child img { height: auto; max-height: 760px; object-fit: contain; }
.gallery video { background: var(--viewerBackground); }
.strip { display: grid; grid-auto-columns: 1fr; grid-auto-flow: column; gap: 3px; }
.strip img { aspect-ratio: 1; }
.strip img:only-child { aspect-ratio: 4 / 3; }

@media (min-width: 820px) {
  body { padding-top: 32px; }
  .period { grid-template-columns: 220px 1fr; padding-top: 40px; }
  .period > header { position: sticky; top: 92px; align-self: start; padding: 8px 0 0 16px; }
  .cards { gap: 24px; }
  .hero .chips { flex-wrap: wrap; }
  .sticky { gap: 4px; }
  .sticky a { flex: 1 0 auto; max-width: 112px; padding-inline: 8px; text-align: center; }
}
@media print {
  .chips, .pager, audio { display: none; }
}
`;

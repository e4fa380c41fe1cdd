export const FONT_WEIGHTS = { regular: 400, semiBold: 600, bold: 700 };

/** Returns the CSS rule. It has no quotes, so HTML escaping leaves it intact. */
export function renderFontFace(variant, url) {
  const descriptors = `font-weight: ${FONT_WEIGHTS[variant]}; font-display: swap; src: url(${url});`;
  return `@font-face { font-family: Work Sans; ${descriptors} }`;
}

export function renderColorVariables(palette) {
  const declarations = Object.entries(palette).map(([name, color]) => `--${name}: ${color};`);
  return `:root { ${declarations.join(' ')} }`;
}

/** A Swedish name that ends in s, x or z takes no suffix: "Miras", but "Elias" and "Max". */
export function formatPossessive(name, language) {
  if (language === 'sv') return /[sxz]$/i.test(name) ? name : `${name}s`;
  return `${name}’s`;
}

/** Reduces typed or pasted text to lowercase ASCII notation with single spaces. */
export function normalizeLengthText(text: string): string {
  return (
    text
      .replace(/[\u200b-\u200f\u2060\ufeff]/g, '')
      .replace(/[‘’′´`ʹʼ]/g, "'")
      .replace(/[“”„″ʺ]/g, '"')
      // NFKC turns these into plain digits, which would merge 1¹⁄₁₆ into 11/16.
      .replace(/[¼-¾⅐-⅞]|[⁰¹²³⁴-⁹]+/g, ' $& ')
      .normalize('NFKC')
      .toLowerCase()
      .replace(/''/g, '"')
      .replace(/[\u2010-\u2015\u2212]/g, '-')
      .replace(/[\u2044\u2215]/g, '/')
      .replace(/\band\b/g, ' ')
      .replace(/\s+/g, ' ')
      .replace(/ ?([/-]) ?/g, '$1')
      // Ordinal denominators: 5/16ths, 3/32nds.
      .replace(/(\/\d+)(th|nd)s?\b/, '$1')
      // Abbreviation periods: 6 ft. 3 in.
      .replace(/([a-z])\.(?!\d)/g, '$1')
      .trim()
      // A fraction after the inch mark: 72" 1/2.
      .replace(/" ?(\d+\/\d+)"?$/, ' $1"')
  );
}

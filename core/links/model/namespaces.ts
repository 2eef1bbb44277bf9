/** Hash namespaces, which keep equal texts from different parts of a link apart. */
export const NAMESPACES = {
  name: 1,
  word: 2,
  subdomainLabel: 3,
  subdomain: 4,
  path: 5,
  pathStructure: 6,
  /** Each of these starts a range with one namespace per description. */
  firstMainDescription: 100,
  firstDetailDescription: 200,
} as const;

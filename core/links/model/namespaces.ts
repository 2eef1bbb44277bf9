/** Hash namespaces, which keep equal texts from different parts of a link apart. */
export const NAMESPACES = {
  name: 1,
  word: 2,
  subdomainLabel: 3,
  subdomain: 4,
  path: 5,
  pathStructure: 6,
  /** This value and the following ones. */
  firstDescription: 7,
} as const;

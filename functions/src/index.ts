// Every instance loads this file, so handlers load large libraries with `await import()`.
export * from './auth/entryPoints';
export * from './account/entryPoints';
export * from './breaches/entryPoints';
export * from './app-security/entryPoints';
export * from './network-security/entryPoints';
export * from './blocklist/entryPoints';
export * from './vpn/entryPoints';
export * from './email-security/entryPoints';
export * from './family/entryPoints';
export * from './aliases/entryPoints';
export * from './alerts/entryPoints';

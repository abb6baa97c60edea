packages:
  - apps/*
  - packages/*
  - bench
  - e2e

nodeLinker: hoisted
savePrefix: ""
# Lets `start` and `test` work on a fresh clone: any script installs first.
verifyDepsBeforeRun: install
ignoredBuiltDependencies:
  - esbuild

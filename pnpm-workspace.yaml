packages:
  - apps/*
  - packages/*

nodeLinker: hoisted
savePrefix: ""
# Lets `start` and `test` work on a fresh clone: any script installs first.
verifyDepsBeforeRun: install
ignoredBuiltDependencies:
  - esbuild

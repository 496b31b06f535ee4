// pdf-lib's browser build. Its default entry point imports tslib 1, which throws when Metro bundles it.
declare module 'pdf-lib/dist/pdf-lib.min.js' {
  export * from 'pdf-lib';
}

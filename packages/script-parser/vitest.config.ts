import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // The test files share one compilation of PDFium.
    isolate: false,
    // OCR and the property tests exceed the default on a busy machine.
    testTimeout: 60_000,
  },
});

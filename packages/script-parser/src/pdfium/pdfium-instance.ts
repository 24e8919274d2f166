import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import {
  init,
  type Methods,
  type PdfiumModule,
  type PdfiumRuntimeMethods,
  type WrappedPdfiumModule,
} from '@embedpdf/pdfium';
import { ImportError } from '../import-error';
import { assertWithinLimit } from '../limits';

type WasmInstance = Parameters<Parameters<PdfiumModule['instantiateWasm']>[1]>[0];

// TypeScript declares this global only in its browser libraries.
declare const WebAssembly: {
  compile: (bytes: Uint8Array) => Promise<object>;
  instantiate: (module: object, imports: object) => Promise<WasmInstance>;
  RuntimeError: ErrorConstructor;
};

interface WasmImports {
  env: { emscripten_resize_heap: (byteCount: number) => boolean };
}

/** The C functions without the library's argument conversion, which costs more than most of the calls themselves. */
type PdfiumApi = PdfiumRuntimeMethods['wasmExports'] & Record<keyof Methods, (...args: number[]) => number>;

export interface Pdfium {
  api: PdfiumApi;
  /** Heap growth replaces the views, so read them from here after each call. */
  heap: Pick<PdfiumModule, 'HEAPU8' | 'HEAPU32' | 'HEAPF32' | 'HEAPF64'>;
  /** A buffer of `OUTPUT_BYTE_COUNT` bytes for output parameters. */
  outputPointer: number;
}

export const OUTPUT_BYTE_COUNT = 64 * 1024;
// Fits the largest accepted file and one decoded 600 dpi page. A decompression bomb stops here.
const MAX_HEAP_BYTE_COUNT = 128 * 1024 * 1024;

let wasmModulePromise: Promise<object> | undefined;
let idlePdfium: Pdfium | undefined;

async function compileWasmModule(): Promise<object> {
  const wasmPath = createRequire(import.meta.url).resolve('@embedpdf/pdfium/pdfium.wasm');
  return WebAssembly.compile(await readFile(wasmPath));
}

function limitHeapGrowth(imports: WasmImports): WasmImports {
  const resizeHeap = (byteCount: number): boolean => {
    // WebAssembly passes the unsigned size as a signed integer.
    assertWithinLimit('heapByteCount', byteCount >>> 0, MAX_HEAP_BYTE_COUNT);
    return imports.env.emscripten_resize_heap(byteCount);
  };
  return { ...imports, env: { ...imports.env, emscripten_resize_heap: resizeHeap } };
}

async function createPdfium(): Promise<Pdfium> {
  wasmModulePromise ??= compileWasmModule();
  const wasmModule = await wasmModulePromise;
  const { pdfium: runtime } = await new Promise<WrappedPdfiumModule>((resolve, reject) => {
    const instantiateWasm = (imports: object, receiveInstance: (instance: WasmInstance) => void): undefined => {
      WebAssembly.instantiate(wasmModule, limitHeapGrowth(imports as WasmImports)).then(receiveInstance, reject);
    };
    init({ instantiateWasm }).then(resolve, reject);
  });
  const api = runtime.wasmExports as PdfiumApi;
  api.PDFiumExt_Init();
  return { api, heap: runtime, outputPointer: api.malloc(OUTPUT_BYTE_COUNT) };
}

/** Copies `bytes` and a zero terminator to the heap. The caller frees the returned pointer. */
export function copyToHeap({ api, heap }: Pdfium, bytes: Uint8Array): number {
  const pointer = api.malloc(bytes.length + 1);
  heap.HEAPU8.set(bytes, pointer);
  heap.HEAPU8[pointer + bytes.length] = 0;
  return pointer;
}

/** Compiles and instantiates PDFium, so that the first `parsePdf` call does not have to. */
export async function loadPdfium(): Promise<void> {
  idlePdfium ??= await createPdfium();
}

/**
 * Gives `operation` exclusive use of an instance. The instance is reused only if `operation` returns,
 * because an exception that unwinds WebAssembly frames leaves the heap inconsistent.
 */
export async function runWithPdfium<Result>(operation: (pdfium: Pdfium) => Result): Promise<Result> {
  const pdfium = idlePdfium ?? (await createPdfium());
  idlePdfium = undefined;
  try {
    const result = operation(pdfium);
    idlePdfium = pdfium;
    return result;
  } catch (error) {
    if (error instanceof WebAssembly.RuntimeError) {
      throw new ImportError('invalid_pdf', `PDFium trapped: ${error.message}`);
    }
    throw error;
  }
}

import { sumBy } from '../statistics';
import { readMatrix, type Matrix } from './matrix';
import type { Pdfium } from './pdfium-instance';

export const OBJECT_TYPES = { text: 1, path: 2, image: 3, form: 5 };

export interface PageObject {
  handle: number;
  type: number;
  /** The matrices of the enclosing form XObjects, innermost first. */
  formMatrices: Matrix[];
}

export function getObjectMatrix(pdfium: Pdfium, handle: number): Matrix {
  pdfium.api.FPDFPageObj_GetMatrix(handle, pdfium.outputPointer);
  return readMatrix(pdfium);
}

/** Returns the objects of `page`, with each form XObject replaced by its contents. */
export function listPageObjects(pdfium: Pdfium, page: number): PageObject[] {
  const { api } = pdfium;
  const objects: PageObject[] = [];
  const visitObject = (handle: number, formMatrices: Matrix[]): void => {
    const type = api.FPDFPageObj_GetType(handle);
    if (type !== OBJECT_TYPES.form) {
      objects.push({ handle, type, formMatrices });
      return;
    }
    const childMatrices = [getObjectMatrix(pdfium, handle), ...formMatrices];
    const childCount = api.FPDFFormObj_CountObjects(handle);
    for (let index = 0; index < childCount; index++) {
      visitObject(api.FPDFFormObj_GetObject(handle, index), childMatrices);
    }
  };
  const objectCount = api.FPDFPage_CountObjects(page);
  for (let index = 0; index < objectCount; index++) visitObject(api.FPDFPage_GetObject(page, index), []);
  return objects;
}

/** Returns the factor by which `object` scales areas from its own space to page space. */
export function getAreaScale(pdfium: Pdfium, { handle, formMatrices }: PageObject): number {
  const matrices = [getObjectMatrix(pdfium, handle), ...formMatrices];
  return matrices.reduce((scale, { a, b, c, d }) => scale * Math.abs(a * d - b * c), 1);
}

/** An image fills the unit square of its own space, so its area is its scale. */
export function measureImageArea(pdfium: Pdfium, objects: readonly PageObject[]): number {
  return sumBy(objects, (object) => (object.type === OBJECT_TYPES.image ? getAreaScale(pdfium, object) : 0));
}

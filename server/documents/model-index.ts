import { groupBy, uniq } from 'es-toolkit';
import type { SourceModel } from '@/server/catalogue/catalogue-row';
import type { ModelLink } from './source-document';

export interface ModelIndex {
  findByGcNumber: (gcNumber: string) => SourceModel[];
  /** Returns each model once, however many links select it. */
  findByLinks: (links: ModelLink[]) => SourceModel[];
}

export function createModelIndex(models: SourceModel[]): ModelIndex {
  const modelById = new Map(models.map((model) => [model.id, model]));
  const modelsByGcNumber = groupBy(models, (model) => model.gcNumber ?? 'none');
  const findByGcNumber = (gcNumber: string): SourceModel[] => modelsByGcNumber[gcNumber] ?? [];

  function findByLink(link: ModelLink): SourceModel[] {
    if ('gcNumber' in link) {
      return findByGcNumber(link.gcNumber).filter((model) => model.manufacturer === link.manufacturer);
    }
    const model = modelById.get(link.boilerModelId);
    return model ? [model] : [];
  }

  return { findByGcNumber, findByLinks: (links) => uniq(links.flatMap(findByLink)) };
}

import { tokenizeText } from '@/utils/catalogue/tokenize';
import type { SourceModel } from './catalogue-row';

export interface ResolvedModels {
  models: SourceModel[];
  /** The PCDB rows that are left out because a seed or operator row lists their boiler. */
  duplicateIds: Set<string>;
}

function getMakeAndModelKey({ manufacturer, model }: SourceModel): string {
  return tokenizeText(`${manufacturer} ${model}`).join('');
}

/**
 * Decides which rows phones see. The result depends only on what each source holds now, so the order of imports,
 * restarts and releases cannot change it.
 */
export function resolveModels(sourceModels: SourceModel[], deletedIds: Set<string>): ResolvedModels {
  const indexSource = (source: SourceModel['source']): Map<string, SourceModel> =>
    new Map(sourceModels.filter((model) => model.source === source).map((model) => [model.id, model]));
  const pcdbModelById = indexSource('pcdb');
  const seedModelById = indexSource('seed');
  const modelById = new Map([...pcdbModelById, ...seedModelById, ...indexSource('operator')]);
  const candidates = [...modelById.values()];

  // An operator's correction of one PCDB row does not hide the others with its GC number, such as its LPG variant.
  // A deleted seed row goes on hiding its PCDB duplicates, which would otherwise undo the deletion.
  const listings = candidates.filter(
    ({ id }) => !pcdbModelById.has(id) && (seedModelById.has(id) || !deletedIds.has(id)),
  );
  const listedGcNumbers = new Set(listings.map((model) => model.gcNumber));
  const listedNames = new Set(listings.map(getMakeAndModelKey));
  const isListed = (model: SourceModel): boolean =>
    model.gcNumber ? listedGcNumbers.has(model.gcNumber) : listedNames.has(getMakeAndModelKey(model));

  const duplicates = candidates.filter((model) => model.source === 'pcdb' && isListed(model));
  const duplicateIds = new Set(duplicates.map((model) => model.id));
  return { models: candidates.filter(({ id }) => !deletedIds.has(id) && !duplicateIds.has(id)), duplicateIds };
}

/** The emulator answers any query; production refuses one that has no index. */
import { PROJECT } from '../../dev/addresses';
import declared from '../../firestore.indexes.json';

interface Field {
  fieldPath: string;
  order?: string;
  arrayConfig?: string;
}

interface Index {
  collectionGroup: string;
  fields: Field[];
}

interface Usage {
  reports?: { index: { name: string; fields: Field[] } }[];
}

const DOCUMENT_ID = '__name__';

/**
 * The report does not tell an equality from an ascending sort, so these name the
 * fields that are only ever matched: ids, states, flags and a roster's day.
 */
const NEVER_SORTED =
  /(Id|Ids|By)$|^(status|kind|role|read|day|permissions|derived\.(cancelled|searchKeys\..+))$/;

const isExempt = (collectionGroup: string, { fieldPath }: Field) =>
  declared.fieldOverrides.some(
    exempt =>
      exempt.collectionGroup === collectionGroup &&
      `${fieldPath}.`.startsWith(`${exempt.fieldPath}.`),
  );

/** Production serves equalities alone by merging its single-field indexes. */
const isMerged = ({ collectionGroup, fields }: Index) =>
  fields.every(
    field =>
      field.order !== 'DESCENDING' &&
      (field.fieldPath === DOCUMENT_ID || NEVER_SORTED.test(field.fieldPath)) &&
      !isExempt(collectionGroup, field),
  );

/** A declared index ends with the document id, in its last field's direction. */
const withDocumentId = ({ collectionGroup, fields }: Index): Index => ({
  collectionGroup,
  fields: [
    ...fields,
    { fieldPath: DOCUMENT_ID, order: fields.at(-1)?.order ?? 'ASCENDING' },
  ],
});

const inWords = ({ collectionGroup, fields }: Index) =>
  `${collectionGroup}: ${fields
    .map(field => `${field.fieldPath} ${field.order ?? field.arrayConfig}`)
    .join(', ')}`;

const usedIndexes = async (host: string, project: string): Promise<Index[]> => {
  const response = await fetch(
    `http://${host}/emulator/v1/projects/${project}:indexUsage?database=projects/${project}/databases/(default)`,
  );
  if (!response.ok) {
    throw new Error(`No index report: ${await response.text()}`);
  }
  const { reports = [] } = (await response.json()) as Usage;
  return reports.map(({ index: { name, fields } }) => ({
    collectionGroup: name.replace(/.*\/collectionGroups\/([^/]+).*/, '$1'),
    fields,
  }));
};

/** The indexes that a project's queries have needed so far, and that firestore.indexes.json lacks. */
export const missingIndexes = async (
  firestoreHost: string,
  project = PROJECT,
): Promise<string[]> => {
  const present = declared.indexes.map(withDocumentId).map(inWords);
  return (await usedIndexes(firestoreHost, project))
    .filter(index => !isMerged(index))
    .map(inWords)
    .filter(index => !present.includes(index))
    .sort();
};

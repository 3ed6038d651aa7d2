import { normalizeText } from '@/domain/text';

import {
  NAME_LABEL_KEY,
  type FeatureAttribute,
  type LabelField,
  type LabelProperties,
} from '../layerTypes';

const MAX_ATTRIBUTE_FIELD_COUNT = 40;
const MAX_LABEL_LENGTH = 80;
/** The distinct values of a field are counted up to this number. */
const MAX_DISTINCT_COUNT = 100;

/** Names that a program gives to features that have none. */
const GENERATED_NAME = /^(kml_\d+|untitled \w+|<null>|placemark|noname)$/i;
/** Field names of compartments, stands and parcels in the languages of the app's users. */
const COMPARTMENT_FIELD =
  /compart|^comp|b[oö]lme|par[sc]el|parzelle|abteil|^abt|oddz|^stand.?(id|n)/;
const NAME_FIELD = /(^|[^a-z])(name|label|title|ad|adi|isim|nom|nombre|no|nr|num|number|code|kod)$/;
/** Fields that a GIS adds, which mean nothing in the forest. */
const SYSTEM_FIELD = /^(o?gc_fid|[fgo]id|objectid|globalid|shape|tessellate|extrude|visibility)/;

interface FieldStatistics extends LabelField {
  valueCount: number;
  distinctValues: Set<string>;
}

/** Assigns label keys to attribute names, and finds the field that best identifies features. */
export class LabelFields {
  private readonly nameField = createField(NAME_LABEL_KEY, 'Name');
  private readonly attributeFields = new Map<string, FieldStatistics>();

  /** Records one feature, and adds its label texts to `labels`. */
  addFeature(labels: LabelProperties, name: string, attributes: FeatureAttribute[]): void {
    if (name !== '') {
      labels[NAME_LABEL_KEY] = truncateLabel(name);
      if (!GENERATED_NAME.test(name)) recordValue(this.nameField, name);
    }
    for (const attribute of attributes) {
      const field = attribute.value === '' ? undefined : this.getField(attribute.name);
      if (field === undefined) continue;
      const label = truncateLabel(attribute.value);
      labels[field.key] = label;
      recordValue(field, label);
    }
  }

  listFields(): LabelField[] {
    return [this.nameField, ...this.attributeFields.values()]
      .filter(({ valueCount }) => valueCount > 0)
      .map(({ key, title }) => ({ key, title }));
  }

  /** QGIS exports often have no names, and ArcGIS exports often repeat one name throughout. */
  chooseDefaultKey(featureCount: number): string | null {
    if (featureCount === 0) return null;
    const isIdentifying = ({ valueCount, distinctValues }: FieldStatistics): boolean =>
      valueCount >= featureCount / 2 && distinctValues.size >= Math.min(featureCount, 2);
    if (isIdentifying(this.nameField)) return NAME_LABEL_KEY;

    const [best] = [...this.attributeFields.values()]
      .filter((field) => isIdentifying(field) && scoreField(field) > 0)
      .sort((first, second) => scoreField(second) - scoreField(first));
    const hasNames = this.nameField.valueCount > 0;
    const isBetterThanNames = best !== undefined && (!hasNames || scoreField(best) > 1);
    if (isBetterThanNames) return best.key;
    return hasNames ? NAME_LABEL_KEY : null;
  }

  private getField(title: string): FieldStatistics | undefined {
    const fields = this.attributeFields;
    if (fields.size < MAX_ATTRIBUTE_FIELD_COUNT && !fields.has(title)) {
      fields.set(title, createField(`f${fields.size}`, title));
    }
    return fields.get(title);
  }
}

function createField(key: string, title: string): FieldStatistics {
  return { key, title, valueCount: 0, distinctValues: new Set() };
}

function recordValue(field: FieldStatistics, value: string): void {
  field.valueCount++;
  if (field.distinctValues.size < MAX_DISTINCT_COUNT) field.distinctValues.add(value);
}

/** Scores 2 or 1 for a telling field name, plus up to 1 for the variety of its values. */
function scoreField({ title, distinctValues }: FieldStatistics): number {
  const name = normalizeText(title);
  if (SYSTEM_FIELD.test(name)) return 0;
  const variety = distinctValues.size / MAX_DISTINCT_COUNT;
  if (COMPARTMENT_FIELD.test(name)) return 2 + variety;
  return NAME_FIELD.test(name) ? 1 + variety : variety;
}

function truncateLabel(text: string): string {
  if (text.length <= MAX_LABEL_LENGTH) return text;
  // A cut through a surrogate pair would make the file invalid for the map's JSON parser.
  return `${text.slice(0, MAX_LABEL_LENGTH - 1).replace(/[\uD800-\uDBFF]$/, '')}…`;
}

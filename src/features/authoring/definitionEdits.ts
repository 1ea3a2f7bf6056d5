import type {
  AssessmentDefinition,
  ItemDefinition,
  ScaleDefinition,
} from '@/hooks/api/useOperatorAssessments';

export type Content = Pick<AssessmentDefinition, 'scales' | 'items'>;

/** Replaces or appends a scale. Its items follow a changed key. */
export function putScale(
  { scales, items }: Content,
  index: number,
  scale: ScaleDefinition,
): Content {
  return {
    scales: [...scales.slice(0, index), scale, ...scales.slice(index + 1)],
    items: items.map(item =>
      item.scaleKey === scales[index]?.key ? { ...item, scaleKey: scale.key } : item,
    ),
  };
}

/** Removes a scale with its items. */
export function removeScale({ scales, items }: Content, scaleKey: string): Content {
  return {
    scales: scales.filter(scale => scale.key !== scaleKey),
    items: items.filter(item => item.scaleKey !== scaleKey),
  };
}

export function removeItem({ scales, items }: Content, index: number): Content {
  return { scales, items: items.filter((_, itemIndex) => itemIndex !== index) };
}

export function insertItem(
  { scales, items }: Content,
  index: number,
  item: ItemDefinition,
): Content {
  return { scales, items: [...items.slice(0, index), item, ...items.slice(index)] };
}

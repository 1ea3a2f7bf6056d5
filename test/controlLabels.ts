import { screen } from '@testing-library/react-native/pure';

interface HostElement {
  type: string;
  props: Record<string, unknown>;
  children: HostNode[] | null;
}

type HostNode = HostElement | string;

const TYPES_WITH_NATIVE_ROLE = ['TextInput', 'RCTSwitch'];

/** The text that a screen reader announces, which leaves out icons. */
function getSpokenText(node: HostNode): string {
  if (typeof node === 'string') {
    return node;
  }
  const { props, children } = node;
  const label = props['aria-label'] ?? props.accessibilityLabel;
  return props['aria-hidden'] ? '' : String(label ?? children?.map(getSpokenText).join('') ?? '');
}

function describeDefect(element: HostElement): string | undefined {
  const { type, props } = element;
  const hasNativeRole = TYPES_WITH_NATIVE_ROLE.includes(type);
  // Pressable gives its host view an `onClick`.
  const isControl = hasNativeRole || props.onClick || props.onPress;
  if (!isControl || props.accessible === false || props['aria-hidden']) {
    return undefined;
  }
  const label = getSpokenText(element);
  const role = props.role ?? props.accessibilityRole ?? (hasNativeRole ? type : undefined);
  return label && role ? undefined : `${type} with role ${String(role)} and label "${label}"`;
}

function listDefects(node: HostNode): string[] {
  if (typeof node === 'string') {
    return [];
  }
  const defect = describeDefect(node);
  return defect ? [defect] : (node.children ?? []).flatMap(listDefects);
}

/** Describes each rendered control that lacks a role or a label. */
export function findUnlabelledControls(): string[] {
  const tree: HostNode | HostNode[] | null = screen.isDetached ? null : screen.toJSON();
  return [tree ?? []].flat().flatMap(listDefects);
}

export function expectLabelledControls(): void {
  expect(findUnlabelledControls()).toEqual([]);
}

afterEach(expectLabelledControls);

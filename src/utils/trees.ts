interface TreeNode {
  id: string;
  parentId: string | null;
}

export interface TreeEntry<Node> {
  node: Node;
  /** From the root to the parent. */
  ancestors: Node[];
  hasChildren: boolean;
}

/** Lists `nodes` depth first. Siblings keep their order. */
export function flattenTree<Node extends TreeNode>(nodes: readonly Node[]): TreeEntry<Node>[] {
  const childrenByParentId = new Map<string | null, Node[]>();
  for (const node of nodes) {
    const siblings = childrenByParentId.get(node.parentId) ?? [];
    siblings.push(node);
    childrenByParentId.set(node.parentId, siblings);
  }

  function listDescendants(ancestors: Node[]): TreeEntry<Node>[] {
    const children = childrenByParentId.get(ancestors.at(-1)?.id ?? null) ?? [];
    return children.flatMap(node => [
      { node, ancestors, hasChildren: childrenByParentId.has(node.id) },
      ...listDescendants([...ancestors, node]),
    ]);
  }

  return listDescendants([]);
}

/** The marked nodes of a round: `nodes` holds them up to `size`, in order of insertion. */
export class NodeSet {
  constructor(nodeCount) {
    this.nodes = new Int32Array(nodeCount);
    this.isMember = new Uint8Array(nodeCount);
    this.size = 0;
  }

  add(node) {
    if (this.isMember[node]) return;
    this.isMember[node] = 1;
    this.nodes[this.size++] = node;
  }

  clear() {
    while (this.size > 0) this.isMember[this.nodes[--this.size]] = 0;
  }
}

/** Counts the faults that an import works around, and keeps the first example of each code. */
export class IssueLog {
  #issueByCode = new Map();

  addIssue(code, example) {
    const issue = this.#issueByCode.get(code) ?? { code, count: 0, example };
    issue.count++;
    this.#issueByCode.set(code, issue);
  }

  /** Records that the value of `column` in `row` is the cause. */
  addRowIssue(code, row, column) {
    this.addIssue(code, `${row.describeLocation()}: ${column} "${row.getText(column)}"`);
  }

  listIssues() {
    return [...this.#issueByCode.values()];
  }
}

from collections import defaultdict
from itertools import pairwise

from dueleaf.imports.mapping import ColumnRole, SheetMapping, has_required_roles
from dueleaf.imports.spreadsheet.context import SheetContext
from dueleaf.imports.spreadsheet.header import Table
from dueleaf.imports.spreadsheet.labels import Label, classify_header
from dueleaf.imports.spreadsheet.table import Row


class Layout:
    """The columns of one list. A sheet can have several lists side by side."""

    def __init__(
        self, table: Table, mapping: SheetMapping, context: SheetContext, indexes: range
    ) -> None:
        self.table = table
        self.mapping = mapping
        self.context = context
        self.indexes = indexes
        self.indexes_by_role: defaultdict[ColumnRole | None, list[int]] = defaultdict(list)
        self.indexes_by_label: defaultdict[Label | None, list[int]] = defaultdict(list)
        for index in indexes:
            self.indexes_by_role[mapping.column_roles[index]].append(index)
            self.indexes_by_label[classify_header(table.headers[index])].append(index)
        last_name_indexes = self.indexes_by_label[Label.LAST_NAME]
        self.indexes_by_role[ColumnRole.NAME].sort(key=lambda index: index in last_name_indexes)

    def list_texts(self, row: Row, *roles: ColumnRole | None) -> list[str]:
        """Return the distinct texts that `row` shows in the columns of `roles`."""
        texts = (
            row.get_shown_text(index) for role in roles for index in self.indexes_by_role[role]
        )
        return list(dict.fromkeys(filter(None, texts)))

    def get_text(self, row: Row, role: ColumnRole) -> str:
        return next(iter(self.list_texts(row, role)), "")

    def get_labelled_text(self, row: Row, label: Label) -> str:
        return " ".join(map(row.get_shown_text, self.indexes_by_label[label])).strip()


def split_layouts(table: Table, mapping: SheetMapping, context: SheetContext) -> list[Layout]:
    """A new list starts where the first role recurs with a complete list on both sides."""
    roles = mapping.column_roles
    if not has_required_roles(roles):
        return []
    first_role = next(filter(None, roles))
    starts = [0]
    for index, role in enumerate(roles):
        if (
            role in (first_role, ColumnRole.NAME)
            and has_required_roles(roles[starts[-1] : index])
            and has_required_roles(roles[index:])
        ):
            starts.append(index)
    return [
        Layout(table, mapping, context, range(start, end))
        for start, end in pairwise([*starts, len(roles)])
    ]

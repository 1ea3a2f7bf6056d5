from collections.abc import Mapping, Sequence

from sqlalchemy import ARRAY, func, literal, select
from sqlalchemy.dialects.postgresql import Insert, insert

from pathloom.core.models import Base, IdMixin


def build_bulk_insert(
    model: type[Base], rows: Sequence[Mapping[str, object]], **shared_values: object
) -> Insert:
    """Build one INSERT of `rows`, in their order, that binds one array per column.

    `rows` must not be empty, and all must have the same keys. PostgreSQL generates the IDs.
    """
    columns = model.__table__.c
    arrays = {
        name: literal([row[name] for row in rows], ARRAY(columns[name].type, dimensions=1))
        for name in rows[0]
    }
    source = select(
        *(func.unnest(array).label(name) for name, array in arrays.items()),
        *(literal(value, columns[name].type).label(name) for name, value in shared_values.items()),
    )
    if issubclass(model, IdMixin):
        source = source.add_columns(func.gen_random_uuid().label("id"))
    return insert(model).from_select(source.selected_columns.keys(), source)

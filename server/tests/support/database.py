from sqlalchemy import delete, func, select, text

from dueleaf.tables import load_metadata
from dueleaf.tenancy.models import Business

TABLES = load_metadata().sorted_tables


async def delete_all_rows(database):
    async with database.begin() as session:
        # A plan that was cached for small tables would scan a large one at each foreign key check.
        await session.execute(text("DISCARD PLANS"))
        await session.execute(delete(Business))
        for table in reversed(TABLES):
            if "business_id" not in table.primary_key.columns:
                await session.execute(delete(table))


async def count_rows(database, model):
    async with database.begin() as session:
        return await session.scalar(select(func.count()).select_from(model))


async def list_rows(database, model):
    async with database.begin() as session:
        return list(await session.scalars(select(model)))

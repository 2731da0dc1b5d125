import re
from pathlib import Path

from sqlalchemy import text

MANUAL_PATH = Path(__file__).parents[2] / "docs" / "moderation.md"


def run_documented_sql(session, heading, **parameters):
    """Run the SQL block below `heading` in the manual, and return the rows that it selects."""
    manual = MANUAL_PATH.read_text(encoding="utf-8")
    script = re.search(rf"# {heading}\n.*?```sql\n(.*?);\n```", manual, re.DOTALL)[1]
    rows = []
    for statement in script.split(";"):
        result = session.execute(text(statement), parameters)
        rows += result.all() if result.returns_rows else []
    session.commit()
    return rows

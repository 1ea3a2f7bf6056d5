"""Reads occupations from the starter file and from the O*NET database's text files."""

import csv
import re
from collections import defaultdict
from decimal import Decimal
from pathlib import Path
from typing import Annotated

from pydantic import BaseModel, Field, ValidationError

from pathloom.core.errors import InvalidInputError
from pathloom.core.schemas import SINGLE_LINE_PATTERN, LongText, Name, constrain_text
from pathloom.domain.careers.interests import Interest
from pathloom.domain.careers.models import MAX_RATING, MIN_RATING, EducationLevel

STARTER_FILE_PATH = Path(__file__).with_name("starter_occupations.tsv")

CODE_COLUMN = "O*NET-SOC Code"
# Releases up to 30.2 use the second name.
INTEREST_FILE_NAMES = ("Career Interest Types.txt", "Interests.txt")
RATING_SCALE_ID = "OI"
EDUCATION_BY_JOB_ZONE = {
    "1": EducationLevel.SECONDARY,
    "2": EducationLevel.SECONDARY,
    "3": EducationLevel.VOCATIONAL,
    "4": EducationLevel.BACHELOR,
    "5": EducationLevel.ADVANCED,
}
ONET_CREDIT = (
    "Includes information from the {database_name} by the U.S. Department of Labor, Employment "
    "and Training Administration (USDOL/ETA), used under the CC BY 4.0 license. O*NET® is a "
    "trademark of USDOL/ETA. Education levels are adapted from its Job Zones. USDOL/ETA has not "
    "approved, endorsed or tested this adaptation."
)

Rating = Annotated[Decimal, Field(ge=MIN_RATING, le=MAX_RATING)]


class OccupationRecord(BaseModel):
    code: Name
    title: Annotated[str, constrain_text(1, 200, SINGLE_LINE_PATTERN)]
    description: LongText
    education_level: EducationLevel
    ratings: Annotated[dict[Interest, Rating], Field(min_length=len(Interest))]
    credit: str | None = None


def read_starter_occupations() -> list[OccupationRecord]:
    return [
        _parse_record(row | {"ratings": {interest: row[interest] for interest in Interest}})
        for row in _read_table(STARTER_FILE_PATH)
    ]


def read_onet_occupations(directory: Path) -> list[OccupationRecord]:
    """Return the occupations that have interest ratings. O*NET leaves some unrated."""
    occupations = _read_table(
        directory / "Occupation Data.txt", CODE_COLUMN, "Title", "Description"
    )
    job_zones = _read_table(directory / "Job Zones.txt", CODE_COLUMN, "Job Zone")
    education_levels = {
        row[CODE_COLUMN]: EDUCATION_BY_JOB_ZONE.get(row["Job Zone"]) for row in job_zones
    }
    rows_by_code = {row[CODE_COLUMN]: row for row in occupations}
    ratings, credit = _read_ratings(directory), _read_credit(directory)
    records = [
        _parse_record(
            {
                "code": code,
                "title": row["Title"],
                "description": row["Description"],
                "education_level": education_levels.get(code),
                "ratings": ratings[code],
                "credit": credit,
            }
        )
        for code, row in rows_by_code.items()
        if code in ratings
    ]
    if not records:
        raise InvalidInputError(f"{directory} has no occupation with {RATING_SCALE_ID} ratings")
    return records


def _read_ratings(directory: Path) -> dict[str, dict[str, str]]:
    paths = [directory / file_name for file_name in INTEREST_FILE_NAMES]
    path = next(filter(Path.is_file, paths), paths[0])
    ratings: dict[str, dict[str, str]] = defaultdict(dict)
    for row in _read_table(path, CODE_COLUMN, "Element Name", "Scale ID", "Data Value"):
        if row["Scale ID"] == RATING_SCALE_ID:
            ratings[row[CODE_COLUMN]][row["Element Name"].lower()] = row["Data Value"]
    return ratings


def _read_credit(directory: Path) -> str:
    path = directory / "Read Me.txt"
    text = path.read_text(encoding="utf-8", errors="replace") if path.is_file() else ""
    match = re.search(r"O\*NET [\d.]+ Database", text)
    return ONET_CREDIT.format(database_name=match.group() if match else "O*NET Database")


def _read_table(path: Path, *required_columns: str) -> list[dict[str, str]]:
    try:
        with path.open(encoding="utf-8-sig", newline="") as file:
            reader = csv.DictReader(file, delimiter="\t", quoting=csv.QUOTE_NONE, restval="")
            if missing_columns := set(required_columns).difference(reader.fieldnames or ()):
                raise InvalidInputError(f"{path} lacks the columns {sorted(missing_columns)}")
            return list(reader)
    except (OSError, UnicodeDecodeError, csv.Error) as error:
        raise InvalidInputError(f"cannot read {path}: {error}") from error


def _parse_record(fields: dict[str, object]) -> OccupationRecord:
    try:
        return OccupationRecord.model_validate(fields)
    except ValidationError as error:
        problem = error.errors()[0]
        field_path = ".".join(map(str, problem["loc"]))
        raise InvalidInputError(
            f"occupation {fields['code']} has invalid {field_path}: {problem['msg']}"
        ) from error

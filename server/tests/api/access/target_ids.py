"""The IDs of a demo candidate and of the rows that surround her."""

from sqlalchemy import select

from pathloom.migrations.metadata import load_metadata

TARGET_EMAIL = "elodie@northgate.example"

# Resource: the table, the column to read, and the column that ties it to the target candidate.
TARGET_ID_SOURCES = {
    "assessment": ("attempts", "assessment_id", "candidate_id"),
    "assignment": ("attempts", "assignment_id", "candidate_id"),
    "attempt": ("attempts", "id", "candidate_id"),
    "candidate": ("memberships", "id", "id"),
    "connection": ("connections", "id", "candidate_id"),
    "device": ("login_sessions", "id", "membership_id"),
    "group": ("group_candidates", "group_id", "candidate_id"),
    "item": ("answers", "item_id", "institution_id"),
    "membership": ("memberships", "id", "id"),
    "mentor": ("connections", "mentor_id", "candidate_id"),
    "notification": ("notifications", "id", "membership_id"),
    "occupation": ("career_choices", "occupation_id", "candidate_id"),
    "parent": ("group_candidates", "group_id", "candidate_id"),
    "payment": ("payments", "id", "payer_id"),
    "report": ("thread_reports", "id", "institution_id"),
    "session": ("mentor_sessions", "id", "candidate_id"),
    "step": ("plan_steps", "id", "candidate_id"),
    "subscription": ("subscriptions", "id", "institution_id"),
    "template": ("report_templates", "id", "institution_id"),
    "ticket": ("support_tickets", "id", "membership_id"),
}


async def fetch_target_ids(fetch_all, target):
    tables = load_metadata().tables
    ids_by_resource = {}
    for resource, (table_name, id_column, owner_column) in TARGET_ID_SOURCES.items():
        columns = tables[table_name].c
        is_owned = columns[owner_column].in_([target.id, target.institution_id])
        statement = select(columns[id_column]).where(is_owned).limit(10)
        ids_by_resource[resource] = await fetch_all(statement)
    return ids_by_resource

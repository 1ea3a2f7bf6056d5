"""The group trees and their invited candidates."""

import unicodedata
from collections.abc import Iterator
from itertools import islice, product
from typing import NamedTuple
from uuid import UUID

from dev.demo.context import DemoContext
from pathloom.domain.candidates.grouping import add_to_groups
from pathloom.domain.candidates.schemas import CandidateContact
from pathloom.domain.candidates.service import invite_candidates
from pathloom.domain.groups.models import GroupKind, GroupManager
from pathloom.domain.groups.schemas import GroupCreation
from pathloom.domain.groups.service import create_group

FIRST_NAMES = (
    "Abena Adwoa Amir Baraka Beatriz Chidi Comfort David Dede Ebo Esi Farida Femi Grace Hassan "
    "Ibrahim Imani José Joyce Kofi Kwesi Leila Mariam Mei Naa Nii Obinna Priya Rashid Ruth Samuel "
    "Selasi Tariq Thandi Uche Victoria Wanjiru Yusuf Zainab Zoé"
)
LAST_NAMES = (
    "Addo Adeyemi Agyeman Alhassan Ankrah Appiah Bello Boateng Chen Costa Diallo Doe Frimpong "
    "Gyasi Issah Kamara Khalil Koné Lamptey Mwangi Nwosu Ofori Osei Owusu Patel Sackey Tetteh "
    "Traoré Williams Yeboah"
)


class DemoGroup(NamedTuple):
    name: str
    kind: GroupKind
    parent_name: str | None = None
    candidate_count: int = 0


NORTHGATE_GROUPS = (
    DemoGroup("Campus A", GroupKind.CAMPUS),
    DemoGroup("Year 12", GroupKind.OTHER, "Campus A"),
    DemoGroup("Class 1", GroupKind.CLASS, "Year 12", 40),
    DemoGroup("Class 2", GroupKind.CLASS, "Year 12", 40),
    DemoGroup("Class 3", GroupKind.CLASS, "Year 12", 38),
    DemoGroup("Engineering", GroupKind.DEPARTMENT, "Campus A", 45),
    DemoGroup("Campus B", GroupKind.CAMPUS),
    DemoGroup("Business", GroupKind.DEPARTMENT, "Campus B", 37),
    DemoGroup("Health Sciences", GroupKind.DEPARTMENT, "Campus B", 33),
    DemoGroup("New Intake", GroupKind.CLASS, "Campus B"),
)
AKOMA_GROUPS = (
    DemoGroup("Digital Skills", GroupKind.CLASS, candidate_count=19),
    DemoGroup("Solar Installation", GroupKind.CLASS, candidate_count=15),
)


async def seed_data(demo: DemoContext) -> None:
    group_ids = await _seed_groups(demo, "ama@northgate.example", NORTHGATE_GROUPS)
    group_ids |= await _seed_groups(demo, "efua@akoma.example", AKOMA_GROUPS)
    for email, group_name in (
        ("elodie@northgate.example", "Class 1"),
        ("yaw@northgate.example", "Class 1"),
        ("kojo@akoma.example", "Digital Skills"),
    ):
        candidate = await demo.get_principal(email)
        await add_to_groups(
            demo.db_session,
            candidate.institution_id,
            {candidate.membership_id: group_ids[group_name]},
        )
    manager = await demo.get_principal("daniel@northgate.example")
    demo.db_session.add(
        GroupManager(
            institution_id=manager.institution_id,
            manager_id=manager.membership_id,
            group_id=group_ids["Year 12"],
        )
    )


async def _seed_groups(
    demo: DemoContext, admin_email: str, groups: tuple[DemoGroup, ...]
) -> dict[str, UUID]:
    admin = await demo.get_principal(admin_email)
    contacts = _generate_contacts(demo, email_domain=admin_email.partition("@")[2])
    group_ids: dict[str, UUID] = {}
    for name, kind, parent_name, candidate_count in groups:
        parent_id = group_ids[parent_name] if parent_name else None
        creation = GroupCreation(name=name, kind=kind, parent_id=parent_id)
        group = await create_group(demo.db_session, admin, creation)
        group_ids[name] = group.id
        ids_by_email = await invite_candidates(
            demo.db_session,
            admin,
            list(islice(contacts, candidate_count)),
            demo.get_time(days=-120),
        )
        await add_to_groups(
            demo.db_session, admin.institution_id, dict.fromkeys(ids_by_email.values(), group.id)
        )
    return group_ids


def _generate_contacts(demo: DemoContext, email_domain: str) -> Iterator[CandidateContact]:
    names = list(product(FIRST_NAMES.split(), LAST_NAMES.split()))
    demo.random.shuffle(names)
    for first_name, last_name in names:
        email = unicodedata.normalize("NFD", f"{first_name}.{last_name}@{email_domain}")
        yield CandidateContact(
            full_name=f"{first_name} {last_name}", email=email.encode("ascii", "ignore").decode()
        )

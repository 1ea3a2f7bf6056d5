"""The demo's mentors, sessions and conversations. All of it is model-written and fictional."""

from typing import NamedTuple

from pathloom.domain.careers.interests import Interest
from pathloom.domain.mentor_sessions.models import MentorSessionState as State
from pathloom.domain.mentors.schemas import MentorProfileFields


class DemoMentor(NamedTuple):
    full_name: str
    email: str
    weekdays: list[int]
    hours: tuple[int, int]
    profile: MentorProfileFields


class DemoSession(NamedTuple):
    mentor: DemoMentor
    candidate_index: int
    """0 is the candidate with a test login. The others are her classmates."""
    day_offset: int
    """The session takes the first free slot after this many days from now."""
    state: State
    note: str
    mentor_note: str = ""


class DemoThread(NamedTuple):
    mentor: DemoMentor
    candidate_index: int
    day_offset: float
    bodies: list[str]
    """The candidate writes first, then the two alternate. The last message is unread."""
    report_reason: str = ""


KWAME = DemoMentor(
    "Kwame Darko",
    "kwame@northgate.example",
    [0, 1, 3, 4],
    (14, 17),
    MentorProfileFields(
        headline="Laboratory scientist",
        about="I test water and soil samples, and I like helping people choose their subjects.",
        languages=["English", "Twi"],
        interest_areas=[Interest.INVESTIGATIVE, Interest.SOCIAL],
        mentee_limit=15,
        session_length_min=30,
        location="Career center, room 12",
    ),
)
NAA = DemoMentor(
    "Naa Lamptey",
    "naa@northgate.example",
    [1, 2, 5],
    (9, 12),
    MentorProfileFields(
        headline="Architect",
        about="I design schools and clinics. Bring your sketches, however rough.",
        languages=["English", "Ga"],
        interest_areas=[Interest.ARTISTIC, Interest.INVESTIGATIVE, Interest.REALISTIC],
        mentee_limit=8,
        session_length_min=45,
        location="https://meet.northgate.example/studio",
    ),
)
SAMIRA = DemoMentor(
    "Samira Traoré",
    "samira@northgate.example",
    [0, 2],
    (16, 18),
    MentorProfileFields(
        headline="Community nurse",
        about="Ask me about nursing, midwifery and what a night shift is really like.",
        languages=["English", "French", "Hausa"],
        interest_areas=[Interest.SOCIAL],
        mentee_limit=6,
        session_length_min=30,
        location="Library, study room 2",
    ),
)
EDEM = DemoMentor(
    "Edem Kpodo",
    "edem@northgate.example",
    [3, 5],
    (10, 13),
    MentorProfileFields(
        headline="Founder of a solar company",
        about="I started as an electrician and now employ forty people.",
        languages=["English", "Ewe"],
        interest_areas=[Interest.ENTERPRISING, Interest.REALISTIC, Interest.CONVENTIONAL],
        mentee_limit=4,
        session_length_min=60,
        location="https://meet.northgate.example/workshop",
    ),
)
INVITED_MENTORS = [NAA, SAMIRA, EDEM]

SESSIONS = [
    DemoSession(KWAME, 1, -35, State.DONE, "Is pharmacy right for me?", "Compare two courses."),
    DemoSession(NAA, 6, -30, State.DONE, "What goes in a portfolio?", "Start with six drawings."),
    DemoSession(EDEM, 8, -27, State.DONE, "Trade or degree?", "Visit a workshop first."),
    DemoSession(KWAME, 2, -24, State.DONE, "My results surprised me.", "Try the science club."),
    DemoSession(SAMIRA, 9, -21, State.DONE, "How do I become a midwife?", "Read the entry rules."),
    DemoSession(
        KWAME,
        0,
        -16,
        State.DONE,
        "I like science and writing. Do I have to choose?",
        "You do not. Look at science communication, and keep chemistry for next year.",
    ),
    DemoSession(NAA, 7, -14, State.DONE, "Do I need maths for design?", "Some. Keep it up."),
    DemoSession(EDEM, 10, -12, State.DONE, "I have a business idea.", "Write it on one page."),
    DemoSession(KWAME, 3, -5, State.ACCEPTED, "Which scholarships can I apply for?"),
    DemoSession(KWAME, 1, 0, State.ACCEPTED, "I compared the two courses."),
    DemoSession(KWAME, 0, 4, State.ACCEPTED, "Which subjects do I need to work in a lab?"),
    DemoSession(KWAME, 4, 5, State.REQUESTED, "Can we go through my interest results?"),
    DemoSession(NAA, 6, 5, State.REQUESTED, "My six drawings are ready."),
    DemoSession(KWAME, 5, 6, State.REQUESTED, "What does a normal day in your job look like?"),
]

THREADS = [
    DemoThread(
        EDEM,
        10,
        -3,
        ["Here is my plan on one page.", "Nice. Send me your phone number and we can talk there."],
        report_reason="I would rather not share my phone number.",
    ),
    DemoThread(KWAME, 2, -2, ["I joined the science club!", "Well done. Tell me how it goes."]),
    DemoThread(
        KWAME,
        0,
        -0.2,
        [
            "Hello! Biochemist came up as one of my best fits. Is that close to what you do?",
            "Very close. I share a lab with two of them.",
            "Could I visit one day? I have never seen a real one.",
            "There is an open day next month. Bring your three favorite careers to our session.",
        ],
    ),
    DemoThread(KWAME, 1, -0.1, ["Should I bring my report card to our session?"]),
]

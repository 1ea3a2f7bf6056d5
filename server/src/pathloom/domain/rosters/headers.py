"""The header spellings of each roster column, as `normalize_header` returns them.

Each tuple of patterns is ordered by preference. A pattern must match the whole header.
"""

PERSON_PREFIX = "((student|pupil|learner|candidate|trainee|employee|participant)s?|your)?"

EMAIL_PATTERNS = (
    PERSON_PREFIX + "e?mails?(add?resse?s?|id)?(required)?",
    "(primary|school|work|office|contact)email(address)?|email(address)?1(value)?",
    "courriel|adressee?mail|correo(electronico)?",
    "(personal|home|secondary)email(address)?",
)
# These columns count as the email column only if they hold addresses.
LOGIN_PATTERNS = ("username|userprincipalname|upn|login(id)?",)

FULL_NAME_PATTERNS = (
    PERSON_PREFIX + "fullnames?|nomcomplet|nombrecompleto|nomecompleto",
    "displayname",
)
# A whole name, unless a column of first or last names stands beside it.
NAME_PATTERNS = (
    PERSON_PREFIX + "names?|nameof(student|pupil|learner|candidate)|noms?|nombres?|nome",
    "student|pupil|learner|candidate|trainee|employee|participant",
)
FIRST_NAME_PATTERNS = (
    PERSON_PREFIX + "(first|given|fore)names?(required)?|first|fname|prenoms?|vorname",
    "othernames?",
)
LAST_NAME_PATTERNS = (
    PERSON_PREFIX + "(last|family|sur)name(required)?|last|lname",
    "nomdefamille|apellidos?|sobrenome|apelido|nachname",
)

PHONE_PATTERNS = (
    PERSON_PREFIX + "(mobile|cell)(phone)?(number|no)?|portable|movil|celular",
    PERSON_PREFIX + "(phone|telephone|tel|contact)(number|no)?|phone1(value)?|telefon[eo]?",
    "sms|whatsapp(number)?",
)
GROUP_PATTERNS = ("group(path|name)?|groupe|grupo|gruppe",)
ROLE_PATTERNS = ("role",)

"""Renders a notification as a mail with text and HTML parts."""

from dataclasses import dataclass
from datetime import datetime
from email.headerregistry import Address
from email.message import EmailMessage
from email.utils import make_msgid

from jinja2 import Environment, PackageLoader, select_autoescape

from pathloom.core.settings import Settings
from pathloom.domain.delivery.calendar_attachment import attach_calendar_file
from pathloom.domain.institutions.models import Institution
from pathloom.domain.memberships.models import Membership
from pathloom.domain.notifications.models import Notification
from pathloom.domain.users.models import User

TEMPLATES = Environment(
    loader=PackageLoader("pathloom.domain.delivery"),
    autoescape=select_autoescape(),
    trim_blocks=True,
)


@dataclass(frozen=True)
class MailBrand:
    name: str
    color: str
    logo_url: str | None


PLATFORM_BRAND = MailBrand(name="Pathloom", color="#047857", logo_url=None)


def build_mail_brand(settings: Settings, institution: Institution | None) -> MailBrand:
    if institution is None:
        return PLATFORM_BRAND
    logo_url = institution.logo_url and settings.public_url + institution.logo_url
    return MailBrand(institution.name, institution.primary_color, logo_url)


def render_mail(
    notification: Notification,
    *,
    recipient: Membership | User,
    brand: MailBrand,
    sender_address: str,
    code: str | None,
    link_url: str | None,
    current_time: datetime,
) -> EmailMessage:
    context = {
        "brand": brand,
        "recipient_name": recipient.full_name,
        "title": notification.title,
        "body": notification.body,
        "code": code,
        "link_url": link_url,
    }
    sender = _build_address(brand.name, sender_address)
    message = EmailMessage()
    message["From"] = sender
    message["To"] = _build_address(recipient.full_name, recipient.email)
    message["Subject"] = " ".join(notification.title.split())
    message["Date"] = current_time
    message["Message-ID"] = make_msgid(domain=sender.domain)
    message.set_content(TEMPLATES.get_template("notification.txt").render(context))
    message.add_alternative(TEMPLATES.get_template("notification.html").render(context), "html")
    if notification.calendar_file:
        attach_calendar_file(message, notification.calendar_file, sender_address)
    return message


def _build_address(display_name: str, email: str) -> Address:
    username, _, domain = email.rpartition("@")
    return Address(display_name, username, domain)

"""Web links that lead into the app, because many mail apps do not open a custom scheme."""

from pathloom.core.settings import Settings
from pathloom.domain.notifications.models import Notification

LINK_PAGE_PATH = "/open"


def build_mail_link(settings: Settings, notification: Notification, code: str | None) -> str | None:
    """The app's path is the fragment, so no server or proxy receives a code that it could log."""
    app_path = _build_app_path(notification, code)
    if app_path is None:
        return None
    query = f"?institution={notification.institution_id}" if notification.institution_id else ""
    return f"{settings.public_url}{LINK_PAGE_PATH}{query}#{app_path}"


def _build_app_path(notification: Notification, code: str | None) -> str | None:
    membership_id, link_path = notification.membership_id, notification.link_path
    if membership_id and code:
        return f"invite/{code}"
    if membership_id and link_path:
        # The recipient may be signed in with another of their memberships.
        return f"memberships/{membership_id}/{link_path}"
    return link_path

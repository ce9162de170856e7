from datetime import datetime

from shoplark.core.mail import Mail


def build_request_mail(recipient: str, due_at: datetime) -> Mail:
    text = (
        "You asked for your Shoplark data to be deleted. Your name and details are hidden from now on, "
        f"and will be erased by {due_at.day} {due_at:%B %Y, %H:%M %Z}.\n\n"
        "Until then you can sign in to download a copy, or to cancel. If this wasn’t you, cancel the "
        "request and change your password."
    )
    return Mail(recipient, "We received your request to delete your data", text)


def build_completion_mail(recipient: str) -> Mail:
    text = (
        "Your Shoplark account and your personal details have been erased. Any shop that you worked for "
        "keeps its sales and pay records, without your name.\n\n"
        "This is the last email that you’ll get from us."
    )
    return Mail(recipient, "Your data has been deleted", text)

from email.message import EmailMessage


def get_mail_text(message: EmailMessage) -> str:
    body = message.get_body(("plain",))
    return str(body.get_content()) if body else ""


class PrintingMailSender:
    sender_address = "no-reply@pathloom.example"

    async def send_mail(self, message: EmailMessage) -> None:
        print(f"\n--- Mail to {message['To']}: {message['Subject']} ---")
        print(get_mail_text(message), flush=True)

from dataclasses import dataclass, field

from tailscope.mail import Mail


@dataclass
class ConsoleMailer:
    """Prints each mail in the terminal and keeps it for tests."""

    sent_mails: list[Mail] = field(default_factory=list)

    def send_mail(self, mail: Mail) -> None:
        self.sent_mails.append(mail)
        print(f"\nMail to {mail.recipient}: {mail.subject}\n{mail.text}", flush=True)

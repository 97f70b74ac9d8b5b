import re

from tests.support.polling import wait_until


def extract_reset_token(text):
    return re.search(r"token=([\w-]+)", text).group(1)


class RecordingMailer:
    def __init__(self):
        self.mails = []

    async def send_mail(self, mail):
        self.mails.append(mail)

    def list_mails(self, recipient):
        return [mail for mail in self.mails if mail.recipient == recipient]

    def pop_mail(self, recipient):
        mail = wait_until(lambda: self.list_mails(recipient))[0]
        self.mails.remove(mail)
        return mail

import time
from pathlib import Path

from app.core.mail import Mail


class ConsoleMailer:
    """Prints each mail, and also writes it to `output_directory` when one is given."""

    def __init__(self, output_directory: Path | None) -> None:
        self._output_directory = output_directory
        if output_directory:
            output_directory.mkdir(parents=True, exist_ok=True)

    async def send_mail(self, mail: Mail) -> None:
        text = f"To: {mail.recipient}\nSubject: {mail.subject}\n\n{mail.text}\n"
        print(text, flush=True)
        if self._output_directory:
            (self._output_directory / f"{time.time_ns()}.txt").write_text(text, encoding="utf-8")

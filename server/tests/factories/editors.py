from firstchai.console.accounts import editors
from tests.clock import NOW
from tests.pages import submit_form

EMAIL = "meera@example.com"
PASSWORD = "cardamom and ginger"


def create_editor(session, email=EMAIL):
    editor = editors.create_editor(session, email=email, password=PASSWORD, now=NOW)
    session.commit()
    return editor


def sign_in(client, email=EMAIL, password=PASSWORD):
    return submit_form(client, client.get("/console/sign-in"), email=email, password=password)


def is_signed_in(client):
    return client.get("/console/account").url.path == "/console/account"

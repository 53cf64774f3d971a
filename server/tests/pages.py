"""Reads HTML responses and submits their forms, as a browser would."""

import lxml.html


def parse_page(response):
    assert response.headers["content-type"] == "text/html; charset=utf-8"
    return lxml.html.fromstring(response.text, base_url=str(response.url))


def get_texts(response, xpath):
    return [" ".join(node.text_content().split()) for node in parse_page(response).xpath(xpath)]


def get_heading(response):
    [heading] = get_texts(response, "//h1")
    return heading


def get_field_errors(response):
    return {
        node.getparent().get("id").removesuffix("-messages"): node.text
        for node in parse_page(response).xpath("//p[@class='field-error']")
    }


def get_form(response, button=None):
    """Return the form with that button, or the page's last form."""
    xpath = f"//form[.//button[normalize-space()='{button}']]" if button else "//form"
    return parse_page(response).xpath(xpath)[-1]


def get_form_values(response, button=None):
    # A browser drops the line break that follows <textarea>.
    return {name: value.lstrip("\r\n") for name, value in get_form(response, button).form_values()}


def submit_form(client, response, button=None, *, files=None, **values):
    url = get_form(response, button).action or response.url
    return client.post(url, data=get_form_values(response, button) | values, files=files)

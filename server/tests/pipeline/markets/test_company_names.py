import pytest

from firstchai.pipeline.markets.company_names import format_nse_company_name, format_us_company_name


@pytest.mark.parametrize(
    ("security_name", "expected"),
    [
        ("NARMADA MOTORS LTD", "Narmada Motors"),
        ("TAPTI  INDUSTRIES  LIMITED", "Tapti Industries"),
        ("KOSI & BEAS LTD.", "Kosi & Beas"),
        ("KVRT BANK LTD", "KVRT Bank"),
        ("TAPTI PORT & SEZ LTD", "Tapti Ports & SEZ"),
        ("RIVER BANK OF KOSI", "River Bank of Kosi"),
        ("BEAS HOSPITALITY ENTER. L", "Beas Hospitality"),
        ("KOSI CONSULTANCY SERV LT", "Kosi Consultancy Services"),
        ("KOSI LIFE INS CO LTD", "Kosi Life"),
        ("DR. TAPTI S LABORATORIES", "Dr. Tapti’s Laboratories"),
        ("LIMITED", "Limited"),
    ],
)
def test_format_nse_company_name(security_name, expected):
    assert format_nse_company_name(security_name) == expected


@pytest.mark.parametrize(
    ("security_name", "expected"),
    [
        ("Larkspur Inc. Common Stock", "Larkspur"),
        ("TideWell Holdings, Inc. Class A Common Stock ", "TideWell"),
        ("Larkspur, Inc. (DE) Common Stock", "Larkspur"),
        ("LKQS Holding N.V. New York Registry Shares", "LKQS"),
        ("Tidewell plc American Depositary Shares", "Tidewell"),
        ("Tidewell Storage PLC Ordinary Shares (Ireland)", "Tidewell Storage"),
        ("Larkspur Bros. Media, Inc. Series A Common Stock", "Larkspur Bros. Media"),
        ("Larkspur & Co.", "Larkspur"),
        ("Tidewell Capital Corporation", "Tidewell Capital"),
    ],
)
def test_format_us_company_name(security_name, expected):
    assert format_us_company_name(security_name) == expected

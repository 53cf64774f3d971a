from decimal import Decimal

import pytest

from firstchai.pipeline.markets.exchange_file import StockMove
from firstchai.pipeline.markets.movers import select_movers


def select_tickers(**changes):
    moves = [StockMove(ticker, ticker, Decimal(change)) for ticker, change in changes.items()]
    return "".join(move.ticker for move in select_movers(moves))


def test_top_three_in_each_direction_are_selected_largest_first():
    assert select_tickers(A=1, B=4, C=2, D=3, W=-1, X=-4, Y=-2, Z=-3) == "BDCXZY"


def test_no_stock_is_a_gainer_when_none_rose():
    assert select_tickers(A=0, W=-1, X=-2, Y=-3, Z=-4) == "ZYX"


def test_no_stock_is_a_loser_when_none_fell():
    assert select_tickers(A=4, B=3, C=2, D=1, Z=0) == "ABC"


def test_equal_changes_are_ordered_by_ticker():
    assert select_tickers(D=1, C=1, B=1, A=1) == "ABC"


def test_withheld_moves_are_kept_without_taking_a_top_position():
    assert select_tickers(A=35, B=3, C=2, D=1, Z=-50) == "BCDZA"


@pytest.mark.parametrize(
    ("change_pct", "expected"), [("20", False), ("-20", False), ("20.01", True), ("-20.01", True)]
)
def test_move_is_withheld_beyond_twenty_percent(change_pct, expected):
    assert StockMove("KOSI", "Kosi Finance", Decimal(change_pct)).is_withheld is expected


def test_two_share_classes_take_one_position():
    moves = [StockMove("LRKA", "Larkspur", Decimal(5)), StockMove("LRKB", "Larkspur", Decimal(4))]

    assert select_movers(moves) == moves[:1]


def test_repeated_row_gives_one_mover():
    move = StockMove("KOSI", "Kosi Finance", Decimal(30))

    assert select_movers([move, move]) == [move]

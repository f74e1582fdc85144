import gzip
from datetime import date

import pytest

from dev.osm_document import OsmDocument
from largo.importer import sicily
from largo.importer.errors import SourceError
from largo.importer.pipeline import import_network
from tests.builders import add_road
from tests.scoring.builders import STREET, build_street

ROAD_TAG = '<tag k="highway" v="residential"/>'


def format_nodes(*node_ids):
    return "".join(
        f'<node id="{n}" lat="37.3" lon="{14.2 + abs(n) / 1000:.3f}"/>' for n in node_ids
    )


def format_way(*node_ids, attributes='id="1"'):
    references = "".join(f'<nd ref="{node_id}"/>' for node_id in node_ids)
    return f"<way {attributes}>{references}{ROAD_TAG}</way>"


@pytest.fixture
def import_xml(tmp_path):
    def import_bodies(*bodies):
        paths = [tmp_path / f"extract-{index}.osm" for index in range(len(bodies))]
        for path, body in zip(paths, bodies, strict=True):
            path.write_text(
                f'<?xml version="1.0"?>\r\n<osm version="0.6">{body}</osm>', "utf-8-sig"
            )
        return import_network(paths)

    return import_bodies


def test_unsorted_file_imports(import_xml):
    result = import_xml(format_way(1, 2, 3) + format_nodes(3, 1, 2))

    assert len(result.network.vertices) == 3


def test_way_is_not_joined_across_a_missing_node(import_xml):
    result = import_xml(format_nodes(1, 2, 4, 5) + format_way(1, 2, 3, 4, 5))

    assert (result.summary.segment_count, result.summary.incomplete_way_count) == (2, 1)


def test_negative_ids_of_an_editor_import(import_xml):
    result = import_xml(format_nodes(-1, -2, 3) + format_way(-1, -2, 3, attributes='id="-1"'))

    assert len(result.network.vertices) == 3


def test_overpass_export_with_inline_geometry_imports(import_xml):
    points = '<nd ref="1" lat="37.3" lon="14.2"/><nd ref="2" lat="37.3" lon="14.201"/>'
    bounds = '<bounds minlat="37.3" minlon="14.2" maxlat="37.3" maxlon="14.201"/>'
    member = f'<member type="way" ref="1" role="">{points}</member>'

    result = import_xml(
        f'<way id="1">{bounds}{points}{ROAD_TAG}</way><relation id="1">{bounds}{member}</relation>'
    )

    assert result.summary.segment_count == 1


def test_overpass_export_with_centres_imports(import_xml):
    way = format_way(1, 2).replace(ROAD_TAG, f'<center lat="37.3" lon="14.2"/>{ROAD_TAG}')

    assert import_xml(format_nodes(1, 2) + way).summary.segment_count == 1


def test_overpass_export_gives_its_date(import_xml):
    header = '<note>ODbL</note><meta osm_base="2026-03-04T10:00:00Z"/>'

    result = import_xml(header + format_way(1, 2) + format_nodes(1, 2))

    assert result.summary.data_date == date(2026, 3, 4)


def test_last_edit_gives_the_date_of_a_file_without_a_header(import_xml):
    way = format_way(1, 2, attributes='id="1" timestamp="2025-11-30T08:00:00Z"')

    assert import_xml(format_nodes(1, 2) + way).summary.data_date == date(2025, 11, 30)


def test_overpass_export_that_timed_out_is_refused(import_xml):
    remark = "<remark> runtime error: Query timed out </remark>"

    with pytest.raises(SourceError, match="incomplete Overpass export: Query timed out"):
        import_xml(format_nodes(1, 2) + format_way(1, 2) + remark)


@pytest.mark.parametrize("body", ["", format_nodes(1, 2), format_way(1, 2)])
def test_file_without_a_located_road_is_refused(import_xml, body):
    with pytest.raises(SourceError, match="No drivable road"):
        import_xml(body)


def test_overlapping_extracts_join_without_duplicates(import_xml):
    way = format_way(1, 2, 3, 4)

    segments = import_xml(format_nodes(1, 2, 3) + way, format_nodes(2, 3, 4) + way).network.segments

    assert segments.length_m == pytest.approx([177.3, 88.7], abs=0.1)
    assert segments.end_junction[0] == segments.start_junction[1]


def test_extracts_with_colliding_ids_stay_separate(tmp_path):
    paths = [
        build_street(points=[(0, north), (100, north)]).write_file(tmp_path / f"{north}.osm.pbf")
        for north in (0, 900)
    ]

    segments = import_network(paths).network.segments

    assert len({*segments.start_junction, *segments.end_junction}) == 4
    assert segments.part_number.tolist() == [0, 1]


@pytest.mark.parametrize(
    ("name", "encode"), [("a.osm.pbf", bytes), ("a.osm", bytes), ("a.osm", gzip.compress)]
)
def test_format_is_detected_by_content(tmp_path, name, encode):
    path = tmp_path / "download"
    path.write_bytes(encode(build_street().write_file(tmp_path / name).read_bytes()))

    assert import_network([path]).summary.segment_count == 1


@pytest.mark.parametrize("name", ["town.osm.pbf", "town.osm"])
def test_truncated_file_is_refused(tmp_path, name):
    path = build_street().write_file(tmp_path / name)
    path.write_bytes(path.read_bytes()[:-20])

    with pytest.raises(SourceError, match=f"{name} is truncated or corrupt"):
        import_network([path])


@pytest.mark.parametrize(
    ("content", "message"),
    [(b"", "is empty"), (b"<html>404</html>", "is not an OpenStreetMap file")],
)
def test_other_content_is_refused(tmp_path, content, message):
    path = tmp_path / "town.osm.pbf"
    path.write_bytes(content)

    with pytest.raises(SourceError, match=f"town.osm.pbf {message}"):
        import_network([path])


def write_town(path, lat, lng):
    document = OsmDocument(lat, lng)
    add_road(document, STREET, name=f"Via {path.stem}")
    return document.write_file(path)


def test_bounds_of_sicily_leave_out_sardinia(tmp_path):
    paths = [
        write_town(tmp_path / "Enna.osm", 37.57, 14.28),
        write_town(tmp_path / "Cagliari.osm", 39.22, 9.11),
    ]

    network = import_network(paths, bounds=sicily.BOUNDS).network

    assert network.segments.street_name.tolist() == ["Via Enna"]
    assert [place.label for place in network.places] == ["Via Enna"]


def test_region_too_large_to_measure_accurately_is_refused(tmp_path):
    paths = [
        write_town(tmp_path / "Enna.osm", 37.57, 14.28),
        write_town(tmp_path / "Lima.osm", -12.05, -77.04),
    ]

    with pytest.raises(SourceError, match="one dataset may reach 1500 km"):
        import_network(paths)


def test_summary_counts_the_ways_with_each_unreadable_value(tmp_path):
    document = build_street(maxheight="basso")
    add_road(document, [(0, 50), (900, 50)], maxheight="basso")

    summary = import_network([document.write_file(tmp_path / "town.osm")]).summary

    assert summary.unreadable_values == {"height=basso": 2}


def test_every_stage_reports_its_completion(tmp_path):
    path = build_street().write_file(tmp_path / "town.osm")
    fractions = {}

    import_network([path], on_progress=fractions.__setitem__)

    assert set(fractions.values()) == {1}


def test_name_with_separators_and_other_scripts_is_preserved(tmp_path):
    name = "Via dell’Unità, 100% a=b @ 道 %20%\n🚐"
    path = build_street(name=name).write_file(tmp_path / "town.osm.pbf")

    assert import_network([path]).network.segments.street_name.tolist() == [name]

from largo.importer.places.assembly import read_places

__all__ = ["read_places"]

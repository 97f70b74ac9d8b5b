from app.main import build_api

# Derived from the OpenAPI document, so a new route is covered by the authentication tests.
AUTHENTICATED_ROUTES = [
    (method.upper(), path.replace("{id}", "photo-1"))
    for path, operations in build_api().openapi()["paths"].items()
    for method in operations
    if not path.startswith(("/auth/", "/health"))
]

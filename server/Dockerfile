FROM python:3.11-slim AS build
RUN pip install --no-cache-dir poetry==2.5.4 && python -m venv /opt/pathloom
WORKDIR /build
COPY pyproject.toml poetry.lock ./
RUN VIRTUAL_ENV=/opt/pathloom poetry install --only main --no-root --no-interaction
COPY src src
RUN poetry build --format wheel && /opt/pathloom/bin/pip install --no-deps dist/*.whl

FROM python:3.11-slim
COPY --from=build /opt/pathloom /opt/pathloom
ENV PATH="/opt/pathloom/bin:$PATH"
USER nobody
ENTRYPOINT ["pathloom"]

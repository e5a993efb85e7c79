FLASK_APP=replydeck.wsgi
